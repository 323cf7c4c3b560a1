from flask import Flask
from flask_mail import Mail

from ranzen.web import get_runtime


def init_app(app: Flask) -> None:
    app.config["MAIL_DEFAULT_SENDER"] = get_runtime(app).settings.mail_default_sender
    # By default Flask-Mail follows `app.testing`. Here MAIL_SERVER alone decides.
    app.config["MAIL_SUPPRESS_SEND"] = False
    Mail(app)
