import {waitFor} from '@testing-library/react-native';
import {useState} from 'react';
import {Platform} from 'react-native';
import * as programLink from 'core/program/programLink';
import {createTestServices, pressButton, renderScreen} from 'test/renderScreen';
import {SendSheet} from '../SendSheet';

function SendScreen({route}) {
    const [visible, setVisible] = useState(true);
    return <SendSheet programId={route.params.programId} visible={visible} onClose={() => setVisible(false)} />;
}

afterEach(() => jest.restoreAllMocks());

it('encodes a link once, to check its size and to share it', async () => {
    // On iOS an action waits for the modal's onDismiss, which Jest's Modal never calls.
    jest.replaceProperty(Platform, 'OS', 'android');
    const encodeProgramLink = jest.spyOn(programLink, 'encodeProgramLink');
    const services = await createTestServices();
    const {id} = await services.programStore.createProgram({name: 'Maze', sourceCode: 'END'});
    await renderScreen(SendScreen, {services, params: {programId: id}});

    await pressButton(/link/i);

    await waitFor(() => expect(services.fileSharer.shareLink).toHaveBeenCalledWith(expect.stringContaining('dotcade://import#')));
    expect(encodeProgramLink).toHaveBeenCalledTimes(1);
});
