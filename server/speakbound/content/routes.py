from flask_smorest import Blueprint

blueprint = Blueprint("content", __name__)
