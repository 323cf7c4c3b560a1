export type AuthParamList = { SignIn: undefined };

export const authScreens = { SignIn: () => null };
