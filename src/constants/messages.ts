export const OFFLINE_MESSAGE = "You're offline — generation needs a connection.";
export const DAILY_LIMIT_MESSAGE = 'Daily limit reached';
