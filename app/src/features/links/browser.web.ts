/** Pop-up blockers allow a tab only during the tap, so it opens empty and gets its address later. */
export async function openInBrowser(findAddress: () => Promise<string>) {
  const tab = window.open('', '_blank');
  if (!tab) return false;
  // Otherwise the site could steer the app's own tab.
  tab.opener = null;
  try {
    tab.location.replace(await findAddress());
    return true;
  } catch (error) {
    tab.close();
    throw error;
  }
}
