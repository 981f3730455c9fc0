"""The production entry point of the API and the console: `uvicorn kipdee.asgi:app`."""

import gc

from kipdee.app import create_app
from kipdee.middleware import RequestLogMiddleware
from kipdee.startup import prepare_production_process

prepare_production_process()
# Wrapping the whole app gives a request id to its 500 responses too, unlike add_middleware.
app = RequestLogMiddleware(create_app())
# Otherwise each full garbage collection scans the imported modules and blocks for about 100 ms.
gc.freeze()
# The default of 700 allocations starts a collection every few requests.
gc.set_threshold(20_000)
