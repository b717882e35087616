from flask_smorest import Blueprint

blueprint = Blueprint("vocabulary", __name__)
