// uuid needs crypto.getRandomValues, so this import comes first.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import App from '../../App';
import { name as appName } from '../../app.json';
import { simulatorServices } from './services';

function SimulatorApp() {
  return <App services={simulatorServices} />;
}

AppRegistry.registerComponent(appName, () => SimulatorApp);
