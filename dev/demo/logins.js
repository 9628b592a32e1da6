export const PASSWORD = "demo-dock-2027";

export const LOGINS = {
	dispatcher: "dispatcher@example.com",
	drivers: [1, 2, 3, 4, 5].map(number => `driver${number}@example.com`),
};
