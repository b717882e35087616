from flask_smorest import Blueprint

blueprint = Blueprint("dictionary", __name__)
