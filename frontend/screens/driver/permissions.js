import { device } from "../../services/device";

/** What the primer explains and asks for, in turn. A browser has no background location to ask for. */
export const permissions = () =>
	[
		{
			key: "foreground",
			icon: "location-outline",
			title: "Location",
			detail: "Starts the clock when you reach a facility on your load, and stops it when you leave.",
			request: device.location.requestForeground,
		},
		{
			key: "background",
			needs: "foreground",
			icon: "moon-outline",
			title: "Background location",
			detail: 'Keeps that working with the phone in your pocket. Choose "Always" or "Allow all the time".',
			request: device.location.requestBackground,
		},
		{
			key: "notifications",
			icon: "notifications-outline",
			title: "Notifications",
			detail: "Tell you of new loads, recorded times and the end of free time.",
			request: device.push.requestPermission,
		},
		{
			key: "camera",
			icon: "camera-outline",
			title: "Camera",
			detail: "Photographs the BOL and POD that back up your detention.",
			request: device.photos.requestPermission,
		},
	].filter(({ request }) => request);
