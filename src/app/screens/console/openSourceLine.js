/**
 * Leaves the Console for the Editor of `programRef`, which is not the Editor below when a tool is running.
 * @param {object} navigation The Console's navigation object.
 * @param {import('core/program/programRef').ProgramRef} programRef
 * @param {number} line
 */
export function openSourceLine(navigation, programRef, line) {
    const previousRoute = navigation.getState().routes.at(-2);
    const editedRef = previousRoute?.name === 'Editor' ? previousRoute.params.programRef : null;
    if (editedRef?.source === programRef.source && editedRef.id === programRef.id) {
        navigation.popTo('Editor', {programRef: editedRef, line});
    } else {
        navigation.replace('Editor', {programRef, line});
    }
}
