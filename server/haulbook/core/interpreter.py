import gc
import sys

# The default of 700 spends a fifth of a large response's time in collections that free nothing.
GC_ALLOCATION_THRESHOLD = 10_000
THREAD_SWITCH_INTERVAL_SECONDS = 0.001


def configure_interpreter() -> None:
    """Tune an API process. Call it once the app has been created."""
    # Otherwise each full collection traverses every loaded module.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    # A short request waits this long for the interpreter after each query while a long one runs.
    sys.setswitchinterval(THREAD_SWITCH_INTERVAL_SECONDS)
