/** The code that runs in every frame, which Babel and Metro transform for speed. Its modules must not import each other in a cycle. */
exports.EMULATOR_DIRECTORIES = ['src/core/basic', 'src/core/emulator', 'src/core/machine'];
