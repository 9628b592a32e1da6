import { SignInScreen } from "./SignInScreen";

export const authScreens = {
	SignIn: { component: SignInScreen, path: "sign-in", title: "Sign in" },
};
