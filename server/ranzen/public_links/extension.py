from flask import Flask

from ranzen.public_links import page


def init_app(app: Flask) -> None:
    # A plain blueprint, since a page is not part of the OpenAPI file.
    app.register_blueprint(page.blueprint)
