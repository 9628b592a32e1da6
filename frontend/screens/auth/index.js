import { ResetPasswordScreen } from "./ResetPasswordScreen";
import { SignInScreen, SignInToDeleteScreen } from "./SignInScreen";
import { SignUpScreen } from "./SignUpScreen";

export const authScreens = {
	SignIn: { component: SignInScreen, path: "sign-in", title: "Sign in" },
	SignUp: { component: SignUpScreen, path: "sign-up", title: "Sign up" },
	ResetPassword: { component: ResetPasswordScreen, path: "reset-password", title: "Reset password" },
	// The address that the app stores list. Signing in there opens the screen of the same address.
	SignInToDelete: { component: SignInToDeleteScreen, path: "delete-account", title: "Delete account" },
};
