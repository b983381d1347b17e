import { AppRegistry } from 'react-native';
import { App } from '../App';
import { name as appName } from '../app.json';
import { showDemoUsers, showStatus } from './demoUsers';
import { browserPlatform } from './platform';
import { enablePushScriptButton } from './pushScript';

function PreviewApp(): React.JSX.Element {
  return <App platform={browserPlatform} apiBaseUrl={`${window.location.origin}/api`} />;
}

AppRegistry.registerComponent(appName, () => PreviewApp);
AppRegistry.runApplication(appName, { rootTag: document.getElementById('root') });

showDemoUsers(browserPlatform).catch(error => showStatus(String(error)));
enablePushScriptButton();
