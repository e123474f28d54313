// Metro resolves an imported HTML file to a numeric asset id.
module.exports = 1;
