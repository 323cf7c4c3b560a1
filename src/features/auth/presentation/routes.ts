import { SignInScreen } from './screens/SignInScreen';

export type AuthParamList = { SignIn: undefined };

export const authScreens = { SignIn: SignInScreen };
