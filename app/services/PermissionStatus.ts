/** `askable`: a request shows the system prompt. `blocked`: only system settings can grant it. */
export type PermissionStatus = 'granted' | 'askable' | 'blocked';
