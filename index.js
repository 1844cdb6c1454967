import 'react-native-get-random-values'; // Hermes lacks crypto.getRandomValues, which uuid needs.
import {AppRegistry} from 'react-native';
import {App} from 'app/App';
import {createNativeAdapters} from 'app/composition/createNativeAdapters';
import {name as appName} from './app.json';

const adapters = createNativeAdapters();

function Root() {
    return <App adapters={adapters} />;
}

AppRegistry.registerComponent(appName, () => Root);
