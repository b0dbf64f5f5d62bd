export type AuthParamList = {
  Welcome: undefined;
  SignIn: undefined;
  SignInCode: { email: string };
};

export const authRoutes = <></>;
