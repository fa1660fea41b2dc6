/** The web app talks only to the server that served it. */
export const defaultServerUrl: string = window.location.origin;

export const canChooseServer: boolean = false;
