export const MAX_NAME_LENGTH = 30;
export const MAX_LEAGUE_NAME_LENGTH = 40;
