import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import account from './en/account.json';
import basicErrors from './en/basicErrors.json';
import common from './en/common.json';
import consoleTexts from './en/console.json';
import debuggerTexts from './en/debugger.json';
import docs from './en/docs.json';
import editor from './en/editor.json';
import files from './en/files.json';
import gallery from './en/gallery.json';
import library from './en/library.json';
import settings from './en/settings.json';
import sync from './en/sync.json';
import tools from './en/tools.json';

const en = {account, basicErrors, common, console: consoleTexts, debugger: debuggerTexts, docs, editor, files, gallery, library, settings, sync, tools};

/** The app's i18next instance, with one namespace for each feature. Importing it makes `useTranslation` work. */
export const i18n = i18next.createInstance();

// Texts are rendered by React Native's Text, never as HTML, so values need no escaping.
i18n.use(initReactI18next).init({lng: 'en', resources: {en}, defaultNS: 'common', initAsync: false, interpolation: {escapeValue: false}});
