"""`npm run test:fuzz`. The file names start with fuzz_, so that `npm test` does not collect them.

FUZZ_SEED (default 1) and FUZZ_EXAMPLES (per operation and generation mode) widen a run.
"""
