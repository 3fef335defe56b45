/** What a tap on the widget opens. */
export const TODAY_LINK = "rodi://today";
