import { router } from 'expo-router';

export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Closes every page and shows the Show tab, whichever tab they were opened from. */
export function goToShow() {
  router.dismissAll();
  router.navigate('/');
}
