/** Runs the server's Python in server/ with the given arguments, for the npm scripts. */
const { runPython } = require('./processes');

runPython(process.argv.slice(2));
