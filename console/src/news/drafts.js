// Drafts last as long as the browser tab, so they survive a reload and an expired session.
function getStorageKey(newsId = 'new') {
  return `newsDraft:${newsId}`;
}

/** Returns the saved form values, or null. */
export function readDraft(newsId) {
  return JSON.parse(sessionStorage.getItem(getStorageKey(newsId)));
}

export function saveDraft(newsId, values) {
  sessionStorage.setItem(getStorageKey(newsId), JSON.stringify(values));
}

export function deleteDraft(newsId) {
  sessionStorage.removeItem(getStorageKey(newsId));
}
