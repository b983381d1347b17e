/** A foreground colour that has a matching `${tone}Background`. */
export type Tone = 'info' | 'success' | 'warning' | 'danger' | 'neutral' | 'office';
