from flask_smorest import Blueprint

blueprint = Blueprint("media", __name__)
