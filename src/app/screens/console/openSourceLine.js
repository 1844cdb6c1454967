/**
 * Leaves the Console for the Editor of `programRef`, which is not the Editor below when a tool is running.
 * @param {object} navigation The Console's navigation object.
 * @param {import('core/program/programRef').ProgramRef} programRef
 * @param {import('core/basic/BasicError').BasicError} error The Editor shows it at its line. Route parameters must be plain data.
 */
export function openSourceLine(navigation, programRef, {code, parameters, line, column, suggestion}) {
    const errorParams = {line, error: {code, parameters, line, column, suggestion}};
    const previousRoute = navigation.getState().routes.at(-2);
    const editedRef = previousRoute?.name === 'Editor' ? previousRoute.params.programRef : null;
    if (editedRef?.source === programRef.source && editedRef.id === programRef.id) {
        navigation.popTo('Editor', {programRef: editedRef, ...errorParams});
    } else {
        navigation.replace('Editor', {programRef, ...errorParams});
    }
}
