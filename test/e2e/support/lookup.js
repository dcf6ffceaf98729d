export const searchField = page =>
  page.getByRole('textbox', {name: 'Search the dictionary'});

export const resultRows = page =>
  page.getByTestId('results').getByTestId('word-row');

export const shownEntry = page =>
  page.getByTestId('entry').filter({visible: true});

/** From the Dictionary tab to the entry of a headword. */
export const openEntry = async (page, headword) => {
  await searchField(page).fill(headword);
  await resultRows(page)
    .first()
    .filter({has: page.getByText(headword, {exact: true})})
    .click();
};

export const goBack = page =>
  page.getByRole('button', {name: 'Back', exact: true}).click();
