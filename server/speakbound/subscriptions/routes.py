from flask_smorest import Blueprint

blueprint = Blueprint("subscriptions", __name__)
