// uuid needs crypto.getRandomValues, so this import comes first.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { phoneServices } from './src/phone/services';

function PhoneApp() {
  return <App services={phoneServices} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
