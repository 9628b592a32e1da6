const duties = [];

/**
 * A duty brings one part of the phone in line with the driver's loads: fences, reminders, uploads.
 * It runs after every step, sync, sign-in and sign-out, so it must be safe to repeat.
 */
export const addDuty = duty => duties.push(duty);

export const runDuties = () => Promise.all(duties.map(duty => duty().catch(console.warn)));
