from flask_smorest import Blueprint

blueprint = Blueprint("accounts", __name__)
