import { reviewLoadMail } from "../services/notices/mailReview.js";
import { sendNotice } from "../services/notices/noticeDelivery.js";

export const noticeTasks = { reviewLoadMail, sendNotice };
