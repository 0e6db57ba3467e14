export { AppShell as default } from '@/components/shell/AppShell';

/** A link straight to a page still has the tabs to go back to. */
export const unstable_settings = { anchor: '(tabs)' };
