import { checkNativeProjects } from './native-projects';
import { checkPhoneBundle } from './phone-bundle';
import { checkServerBuild } from './server-build';

checkNativeProjects();
checkPhoneBundle('android');
checkPhoneBundle('ios');
checkServerBuild();
