/** The code in the nth mail to this address. */
export const mailedResetCode = async (mailbox, email, nth) =>
	/Your code is (\w{8})/.exec((await mailbox.next(email, nth)).text)[1];
