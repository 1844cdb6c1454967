import {ProgramDataScreen} from 'app/screens/data/ProgramDataScreen';

/** Screens of this feature, as props of `Stack.Screen`. */
export const toolsRoutes = [{name: 'ProgramData', component: ProgramDataScreen}];
