import { EditLoadScreen } from "./editor/EditLoadScreen";
import { CopyLoadScreen, HandOverScreen, NewLoadScreen } from "./editor/NewLoadScreens";
import { LoadListScreen } from "./list/LoadListScreen";
import { LoadReviewScreen } from "./review/LoadReviewScreen";

const section = "Loads";

export const loadScreens = {
	Loads: { component: LoadListScreen, path: "loads", icon: "cube", tab: true },
	NewLoad: { component: NewLoadScreen, path: "loads/new", title: "New load", section },
	Load: { component: LoadReviewScreen, path: "loads/:loadId", section },
	EditLoad: { component: EditLoadScreen, path: "loads/:loadId/edit", title: "Edit load", section },
	CopyLoad: { component: CopyLoadScreen, path: "loads/:loadId/copy", title: "Copy load", section },
	HandOver: { component: HandOverScreen, path: "loads/:loadId/hand-over", title: "Hand over", section },
};
