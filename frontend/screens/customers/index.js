import { CustomerEditorScreen, NewCustomerScreen } from "./CustomerEditorScreen";
import { CustomerListScreen } from "./CustomerListScreen";

export const customerScreens = {
	Customers: { component: CustomerListScreen, path: "customers", icon: "briefcase" },
	NewCustomer: {
		component: NewCustomerScreen,
		path: "customers/new",
		title: "New customer",
		section: "Customers",
	},
	CustomerEditor: {
		component: CustomerEditorScreen,
		path: "customers/:customerId",
		title: "Customer",
		section: "Customers",
	},
};
