/** Shows each address with a fragment to `inspect`, and takes the fragment out of the address bar and the history. */
export function watchIncomingLinks(inspect: (url: string) => void) {
  function take() {
    if (!location.href.includes("#")) return;
    inspect(location.href);
    history.replaceState(history.state, "", location.pathname + location.search);
  }

  take();
  // A link to the page that is already open changes only its fragment. This listener runs before the navigator's.
  addEventListener("popstate", take);
  return {};
}
