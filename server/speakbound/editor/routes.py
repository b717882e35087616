from flask_smorest import Blueprint

blueprint = Blueprint("editor", __name__)
