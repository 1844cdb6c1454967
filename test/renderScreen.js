import 'app/i18n';
import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {render, screen, userEvent} from '@testing-library/react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {createServices} from 'app/composition/createServices';
import {AppProviders} from 'app/providers/AppProviders';
import {createFakeAdapters} from './createFakeAdapters';

const Stack = createNativeStackNavigator();

/**
 * @param {object} [adapterOverrides]
 * @returns {Promise<object>} The app's real services over in-memory adapters.
 */
export function createTestServices(adapterOverrides) {
    return createServices({...createFakeAdapters(), ...adapterOverrides});
}

/**
 * Renders `component` as the only screen of a stack, inside the app's providers.
 * @param {import('react').ComponentType} component
 * @param {{services: object, params?: object}} options
 */
export function renderScreen(component, {services, params}) {
    return render(
        <GestureHandlerRootView>
            <AppProviders services={services}>
                <NavigationContainer>
                    <Stack.Navigator screenOptions={{headerShown: false}}>
                        <Stack.Screen name="Test" component={component} initialParams={params} />
                    </Stack.Navigator>
                </NavigationContainer>
            </AppProviders>
        </GestureHandlerRootView>,
    );
}

/**
 * Waits for a button of the rendered screen, and presses it.
 * @param {string | RegExp} name
 */
export async function pressButton(name) {
    await userEvent.press(await screen.findByRole('button', {name}));
}
