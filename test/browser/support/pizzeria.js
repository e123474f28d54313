const { createAccount, createReport, createVenue } = require('./api');

/** Creates a pizzeria at a random position in Umbria, whose two diners disagree on the fryer. */
async function createDisputedPizzeria(name = 'Forno Verde') {
  const [firstDiner, secondDiner] = [await createAccount(), await createAccount()];
  const position = { lat: 42.5 + Math.random() / 2, lng: 12 + Math.random() };
  const venue = await createVenue(firstDiner, { name, cuisines: ['pizza'], ...position });
  await createReport(firstDiner, venue, { dedicatedFryer: 'yes', separatePrep: 'yes' });
  await createReport(secondDiner, venue, { dedicatedFryer: 'no' });
  return venue;
}

module.exports = { createDisputedPizzeria };
