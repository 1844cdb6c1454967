import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, screen, userEvent} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {Button} from 'app/components';
import {ConsoleScreen} from 'app/screens/console/ConsoleScreen';
import {createTestServices, renderScreen} from 'test/renderScreen';
import {useToolRunner} from '../useToolRunner';

const Stack = createNativeStackNavigator();

function LauncherScreen({route: {params}}) {
    const runTool = useToolRunner(params.programId);

    return <Button label="Open" onPress={() => runTool({source: 'library', id: params.toolId})} />;
}

function ToolStack({route}) {
    return (
        <Stack.Navigator screenOptions={{headerShown: false}}>
            <Stack.Screen name="Launcher" component={LauncherScreen} initialParams={route.params} />
            <Stack.Screen name="Console" component={ConsoleScreen} />
        </Stack.Navigator>
    );
}

beforeEach(() => {
    jest.useFakeTimers();
});

afterEach(() => {
    jest.useRealTimers();
});

it("asks before Android's back button leaves a tool with unsaved changes", async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const services = await createTestServices();
    const tool = await services.programStore.createProgram({name: 'Painter', kind: 'tool', sourceCode: 'SYSTEM 1,1\nWAIT 600'});
    const program = await services.programStore.createProgram({name: 'Maze'});
    await renderScreen(ToolStack, {services, params: {toolId: tool.id, programId: program.id}});
    await userEvent.press(screen.getByRole('button', {name: 'Open'}));
    await screen.findByText('Painter');
    await act(async () => services.frameClock.runTicks(3));

    const [, pressBackButton] = addEventListener.mock.calls[0];
    await act(async () => pressBackButton());

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
