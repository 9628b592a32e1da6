import { ResetPasswordScreen } from "./ResetPasswordScreen";
import { SignInScreen } from "./SignInScreen";
import { SignUpScreen } from "./SignUpScreen";

export const authScreens = {
	SignIn: { component: SignInScreen, path: "sign-in", title: "Sign in" },
	SignUp: { component: SignUpScreen, path: "sign-up", title: "Sign up" },
	ResetPassword: { component: ResetPasswordScreen, path: "reset-password", title: "Reset password" },
};
