import {ChangePasswordScreen} from '../../screens/ChangePassword/ChangePasswordScreen';
import {DeleteAccountScreen} from '../../screens/DeleteAccount/DeleteAccountScreen';
import {LegalScreen} from '../../screens/Legal/LegalScreen';
import {LicensesScreen} from '../../screens/Licenses/LicensesScreen';
import {PlansScreen} from '../../screens/Plans/PlansScreen';
import {SettingsScreen} from '../../screens/Settings/SettingsScreen';
import {Stack} from '../Stack';

export type AccountParamList = {
  Settings: undefined;
  /** A completed purchase opens `itemId`. */
  Plans: {itemId?: string} | undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  Legal: {document: 'privacy' | 'terms'};
  Licenses: undefined;
};

export const accountScreens = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="Plans" component={PlansScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="Legal" component={LegalScreen} />
    <Stack.Screen name="Licenses" component={LicensesScreen} />
  </>
);
