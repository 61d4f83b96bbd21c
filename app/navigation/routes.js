import BoardScreen from "../components/screens/BoardScreen";
import BoardsScreen from "../components/screens/BoardsScreen";
import { lazyPart } from "../components/ui/lazyPart";

// Each route is `[path, screen]`. The board comes with the app, and the rest when it is wanted.

export const SIGNED_OUT = {
	SignIn: ["sign-in", lazyPart(() => import("../components/screens/SignInScreen"))],
	SignUp: ["sign-up", lazyPart(() => import("../components/screens/SignUpScreen"))],
};

export const SIGNED_IN = {
	Workshops: ["workshops", lazyPart(() => import("../components/screens/WorkshopsScreen"))],
	Settings: ["settings", lazyPart(() => import("../components/screens/SettingsScreen"))],
	TwoFactor: [
		"settings/two-factor",
		lazyPart(() => import("../components/screens/TwoFactorScreen")),
	],
	Unsent: ["unsent", lazyPart(() => import("../components/screens/UnsentScreen"))],
};

export const ALWAYS = {
	Enrol: ["station/:token", lazyPart(() => import("../components/screens/EnrolScreen"))],
	Claim: ["account/:token", lazyPart(() => import("../components/screens/ClaimScreen"))],
	Invite: ["invite/:token", lazyPart(() => import("../components/screens/InviteScreen"))],
	ResetPassword: [
		"reset/:token",
		lazyPart(() => import("../components/screens/ResetPasswordScreen")),
	],
};

export const BOARDS_TAB = {
	Boards: ["boards", BoardsScreen],
	Board: ["boards/:id", BoardScreen],
};

export const OTHER_TABS = {
	Workload: ["workload", lazyPart(() => import("../components/screens/WorkloadScreen"))],
	Scan: ["scan", lazyPart(() => import("../components/screens/ScanScreen"))],
	Messages: ["messages", lazyPart(() => import("../components/screens/MessagesScreen"))],
	Inbox: ["inbox", lazyPart(() => import("../components/screens/InboxScreen"))],
};

export const IN_WORKSHOP = {
	Card: ["cards/:id", lazyPart(() => import("../components/screens/CardScreen"))],
	NewCard: [
		"boards/:boardId/new-order",
		lazyPart(() => import("../components/screens/NewCardScreen")),
	],
	EditCard: ["cards/:id/edit", lazyPart(() => import("../components/screens/EditCardScreen"))],
	Label: ["cards/:id/label", lazyPart(() => import("../components/screens/LabelScreen"))],
	Code: ["q/:token", lazyPart(() => import("../components/screens/CodeScreen"))],
	Finished: ["boards/:id/finished", lazyPart(() => import("../components/screens/FinishedScreen"))],
	Orders: ["orders", lazyPart(() => import("../components/screens/OrdersScreen"))],
	Search: ["search", lazyPart(() => import("../components/screens/SearchScreen"))],
	Jobs: ["jobs", lazyPart(() => import("../components/screens/JobsScreen"))],
	Conversation: [
		"messages/:id",
		lazyPart(() => import("../components/screens/ConversationScreen")),
	],
	Menu: ["menu", lazyPart(() => import("../components/screens/MenuScreen"))],
	MyHours: ["my-hours", lazyPart(() => import("../components/screens/MyHoursScreen"))],
	Plan: ["plan", lazyPart(() => import("../components/screens/PlanScreen"))],
	NewBoard: ["new-board", lazyPart(() => import("../components/screens/admin/BoardEditorScreen"))],
	EditBoard: [
		"boards/:id/edit",
		lazyPart(() => import("../components/screens/admin/BoardEditorScreen")),
	],
	Team: ["team", lazyPart(() => import("../components/screens/admin/TeamScreen"))],
	Member: ["team/:id", lazyPart(() => import("../components/screens/admin/MemberScreen"))],
	NewWorker: ["new-worker", lazyPart(() => import("../components/screens/admin/NewWorkerScreen"))],
	NewInvite: ["new-invite", lazyPart(() => import("../components/screens/admin/NewInviteScreen"))],
	Import: ["boards/:id/import", lazyPart(() => import("../components/screens/admin/ImportScreen"))],
	Export: ["export", lazyPart(() => import("../components/screens/admin/ExportScreen"))],
	Report: ["report", lazyPart(() => import("../components/screens/admin/ReportScreen"))],
	ReportOrders: [
		"report/orders",
		lazyPart(() => import("../components/screens/admin/ReportOrdersScreen")),
	],
};
