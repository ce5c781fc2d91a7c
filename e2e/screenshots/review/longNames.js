const NAME_SUFFIX = ' Wickramasinghe-Featherstone';

/** Returns the names of the demo operator, its users and its delivery sites. */
async function listDemoNames(request) {
  const [currentUser, users, sites] = await Promise.all([
    request('GET', '/me'),
    request('GET', '/users?limit=200'),
    request('GET', '/sites?limit=200'),
  ]);
  return [
    currentUser.operatorName,
    ...users.items.map((user) => user.name),
    ...sites.items.map((site) => site.siteName).filter(Boolean),
  ];
}

function replaceTexts(page, replacements) {
  return page.evaluate((pairs) => {
    const { document, NodeFilter } = globalThis;
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      const pair = pairs.find(([oldText]) => node.data.includes(oldText));
      if (pair) node.data = node.data.replace(...pair);
    }
  }, replacements);
}

/** Edits the rendered text instead of the data, so that steps still find controls by name. */
function lengthenNames(page, names) {
  return replaceTexts(
    page,
    names.map((name) => [name, name + NAME_SUFFIX]),
  );
}

function restoreNames(page) {
  return replaceTexts(page, [[NAME_SUFFIX, '']]);
}

module.exports = { lengthenNames, listDemoNames, restoreNames };
