import { QueryClientProvider } from "@tanstack/react-query";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { CrashGuard } from "./components/CrashGuard";
import { ConfirmProvider } from "./context/ConfirmContext";
import { ThemeProvider } from "./context/ThemeContext";
import { ToastProvider } from "./context/ToastContext";
import { useLaunch } from "./hooks/useLaunch";
import { RoleNavigator } from "./navigation/RoleNavigator";
import { device } from "./services/device";
import { setUpDriverWork } from "./services/driver/setUpDriverWork";
import { queryClient } from "./services/queryClient";

function App({ children }) {
	if (!useLaunch()) return null;
	return (
		<GestureHandlerRootView style={styles.root}>
			<SafeAreaProvider>
				<QueryClientProvider client={queryClient}>
					<ThemeProvider>
						<ToastProvider>
							<ConfirmProvider>
								<CrashGuard>
									<RoleNavigator />
								</CrashGuard>
								{children}
							</ConfirmProvider>
						</ToastProvider>
					</ThemeProvider>
				</QueryClientProvider>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	);
}

/** Call at the entry's top level: the system can wake background tasks with no screen mounted. */
export function createApp(services) {
	Object.assign(device, services);
	setUpDriverWork();
	return App;
}

const styles = StyleSheet.create({ root: { flex: 1 } });
