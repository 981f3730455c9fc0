from fastapi import FastAPI


def mount_console(app: FastAPI) -> None:
    console = FastAPI(openapi_url=None)
    console.state = app.state
    app.mount("/console", console)
