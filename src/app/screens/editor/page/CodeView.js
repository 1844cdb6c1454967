import {useEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_SOURCE_BYTES} from 'core/program/limits';
import {PageEvent, PageRequest} from 'editor/protocol';
import {formatSize} from 'app/i18n/format';
import {useBreakpoints} from 'app/providers/BreakpointsProvider';
import {useServices} from 'app/providers/ServicesProvider';
import {useSettings} from 'app/providers/SettingsProvider';
import {useToast} from 'app/providers/ToastProvider';
import {useTheme} from 'app/theme';
import editorPage from 'generated/editorPage.json';
import {usePageEvent} from './usePageEvent';

const SELECTION_ALPHA = '47';

function buildAppearance({scheme, colors, syntax}, fontSize) {
    return {scheme, fontSize, colors: {...colors, ...syntax, selection: colors.accent + SELECTION_ALPHA}};
}

function useSharedBreakpoints(page, programRef) {
    const {lines, setLines} = useBreakpoints(programRef);
    const [reportedArrays] = useState(() => new WeakSet());

    usePageEvent(page, PageEvent.BREAKPOINTS_CHANGED, (payload) => {
        reportedArrays.add(payload.lines);
        setLines(payload.lines);
    });

    // Lines that the page reported are not sent back, because further edits may already have moved them.
    useEffect(() => {
        if (!reportedArrays.has(lines)) {
            page.sendRequest(PageRequest.SET_BREAKPOINTS, {lines});
        }
    }, [lines, page, reportedArrays]);

    return lines;
}

/**
 * Hosts the editor page, and keeps its text, breakpoints and appearance equal to the app's. A restarted page gets them all again.
 * @param {object} props
 * @param {import('./PageConnection').PageConnection} props.page
 * @param {import('../hooks/useOpenProgram').OpenProgram} props.openProgram
 */
export function CodeView({page, openProgram: {programRef, isReadOnly, buffer}}) {
    const {t} = useTranslation('editor');
    const {HtmlView} = useServices();
    const {showToast} = useToast();
    const theme = useTheme();
    const {fontSize} = useSettings().settings;
    const appearance = useMemo(() => buildAppearance(theme, fontSize), [fontSize, theme]);
    const breakpointLines = useSharedBreakpoints(page, programRef);
    const cursorOffsetRef = useRef(0);

    usePageEvent(page, PageEvent.READY, () => {
        const labels = {content: t('code'), placeholder: t(isReadOnly ? 'noCode' : 'placeholder')};
        page.sendRequest(PageRequest.SET_APPEARANCE, appearance);
        page.sendRequest(PageRequest.LOAD, {...buffer.getVersionedText(), isReadOnly, cursorOffset: cursorOffsetRef.current, labels});
        page.sendRequest(PageRequest.SET_BREAKPOINTS, {lines: breakpointLines});
    });
    usePageEvent(page, PageEvent.TEXT_CHANGED, ({changes, textVersion}) => buffer.applyChanges(changes, textVersion));
    usePageEvent(page, PageEvent.CURSOR_MOVED, ({cursorOffset}) => (cursorOffsetRef.current = cursorOffset));
    usePageEvent(page, PageEvent.SIZE_LIMIT_REACHED, () => showToast(t('tooLarge', {maxSize: formatSize(MAX_SOURCE_BYTES)}), {tone: 'error'}));

    useEffect(() => page.sendRequest(PageRequest.SET_APPEARANCE, appearance), [appearance, page]);

    useEffect(() => {
        let sentVersion = buffer.getVersionedText().textVersion;
        return buffer.subscribe(() => {
            const versionedText = buffer.getVersionedText();
            if (versionedText.textVersion !== sentVersion) {
                sentVersion = versionedText.textVersion;
                page.sendRequest(PageRequest.REPLACE_TEXT, versionedText);
            }
        });
    }, [buffer, page]);

    return (
        <View style={styles.container}>
            <HtmlView ref={page.attachView} html={editorPage.html} title={t('codeEditor')} onMessage={page.receiveMessage} />
        </View>
    );
}

const styles = StyleSheet.create({
    container: {flex: 1},
});
