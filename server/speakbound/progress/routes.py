from flask_smorest import Blueprint

blueprint = Blueprint("progress", __name__)
