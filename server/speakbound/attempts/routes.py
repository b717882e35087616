from flask_smorest import Blueprint

blueprint = Blueprint("attempts", __name__)
