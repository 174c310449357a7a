export const LODGING_POSTS = {
  sinchonStudio: {
    title: {
      ko: '신촌역 근처 햇빛 잘 드는 원룸',
      en: 'Sunny studio near Sinchon Station',
      vi: 'Phòng studio nhiều nắng gần ga Sinchon',
      ja: '新村駅近くの日当たりのいいワンルーム',
      zh: '新村站附近采光好的单间',
    },
    body: {
      ko: '다음 달에 이사합니다. 침대, 책상, 개인 주방이 있어요. 보증금 300만 원에 월세 52만 원입니다. 집주인이 외국인 세입자에게 익숙해요.',
      en: 'I am moving out next month. The room comes with a bed, a desk and its own kitchen. Rent is ₩520,000 a month with a ₩3,000,000 deposit. The landlord is used to foreign tenants.',
      vi: 'Tháng sau mình chuyển đi. Phòng có sẵn giường, bàn và bếp riêng. Tiền thuê ₩520.000 mỗi tháng, đặt cọc ₩3.000.000. Chủ nhà đã quen cho người nước ngoài thuê.',
      ja: '来月引っ越します。ベッド、机、専用キッチン付きです。保証金300万ウォン、家賃は月52万ウォン。大家さんは外国人の入居者に慣れています。',
      zh: '我下个月搬走。房间带床、书桌和独立厨房。押金300万韩元，月租52万韩元。房东经常接待外国租客。',
    },
  },
  mangwonFlatmate: {
    title: {
      ko: '망원동 투룸 룸메이트 구해요',
      en: 'Flatmate wanted for a two-bedroom in Mangwon',
      vi: 'Tìm bạn ở ghép căn hộ hai phòng ngủ tại Mangwon',
      ja: '望遠洞の2DKでルームメイト募集',
      zh: '望远洞两居室找室友',
    },
    body: {
      ko: '관리비 포함 월 42만 원입니다. 역까지 걸어서 5분이고 한강공원도 가까워요. 언어 교환도 환영합니다.',
      en: '₩420,000 a month, maintenance included. It is a five-minute walk to the station and close to the river park. Happy to do a language exchange too.',
      vi: '₩420.000 mỗi tháng, đã gồm phí quản lý. Đi bộ 5 phút đến ga, gần công viên sông Hàn. Mình cũng rất muốn trao đổi ngôn ngữ.',
      ja: '管理費込みで月42万ウォンです。駅まで徒歩5分、漢江公園も近いです。言語交換も歓迎します。',
      zh: '每月42万韩元，含管理费。步行5分钟到地铁站，离汉江公园也近。也欢迎语言交换。',
    },
  },
  quietGoshiwon: {
    title: {
      ko: '보증금 없는 조용한 고시원',
      en: 'Quiet goshiwon with no deposit',
      vi: 'Goshiwon yên tĩnh, không cần đặt cọc',
      ja: '保証金なしの静かなコシウォン',
      zh: '安静的考试院，无需押金',
    },
    body: {
      ko: '창문이 있는 방이라 서울에서 첫 달을 지내기 좋아요. 월 38만 원이고 밥과 김치는 무료입니다. 여권만으로 계약했어요.',
      en: 'The room has a window and suits a first month in Seoul. It is ₩380,000 a month with free rice and kimchi. I signed with only my passport.',
      vi: 'Phòng có cửa sổ, phù hợp cho tháng đầu tiên ở Seoul. ₩380.000 mỗi tháng, cơm và kim chi miễn phí. Mình ký hợp đồng chỉ với hộ chiếu.',
      ja: '窓のある部屋で、ソウルでの最初の1か月にぴったりです。月38万ウォンで、ご飯とキムチは無料。パスポートだけで契約できました。',
      zh: '房间有窗，适合刚到首尔的第一个月。每月38万韩元，米饭和泡菜免费。我只用护照就签了约。',
    },
  },
  konkukSublet: {
    title: {
      ko: '건대 근처 방학 두 달 단기 임대',
      en: 'Two-month holiday sublet near Konkuk University',
      vi: 'Cho thuê lại hai tháng nghỉ gần Đại học Konkuk',
      ja: '建国大の近く、休みの2か月だけ貸します',
      zh: '建国大学附近假期短租两个月',
    },
    body: {
      ko: '방학 동안 고향에 갑니다. 엘리베이터가 있는 6층이고 월 55만 원이에요. 집주인의 서면 동의를 받았습니다.',
      en: 'I am going home for the holidays. Sixth floor with a lift, ₩550,000 a month. The landlord has agreed in writing.',
      vi: 'Kỳ nghỉ này mình về quê. Phòng ở tầng 6, có thang máy, ₩550.000 mỗi tháng. Chủ nhà đã đồng ý bằng văn bản.',
      ja: '休みの間、帰省します。エレベーター付きの6階で、月55万ウォンです。大家さんから書面で同意をもらっています。',
      zh: '假期我要回国。房间在6楼，有电梯，每月55万韩元。已取得房东的书面同意。',
    },
  },
  depositChecklist: {
    title: {
      ko: '보증금 보내기 전에 확인한 세 가지',
      en: 'Three things I checked before paying a deposit',
      vi: 'Ba điều mình kiểm tra trước khi chuyển tiền cọc',
      ja: '保証金を払う前に確認した3つのこと',
      zh: '交押金前我确认的三件事',
    },
    body: {
      ko: '1. 등기부등본의 소유자와 계약서의 이름이 같은지\n2. 계좌가 그 사람 명의인지\n3. 관리비에 무엇이 포함되는지\n이사한 뒤에는 체류지 변경 신고도 잊지 마세요.',
      en: '1. The owner in the property register matches the contract.\n2. The bank account is in that name.\n3. What the maintenance fee covers.\nRemember to report your new address after you move.',
      vi: '1. Tên chủ nhà trong sổ đăng ký có khớp với hợp đồng không.\n2. Tài khoản ngân hàng có đúng tên người đó không.\n3. Phí quản lý gồm những gì.\nChuyển nhà xong nhớ khai báo địa chỉ mới nhé.',
      ja: '1. 登記簿の所有者と契約書の名前が同じか\n2. 口座がその人の名義か\n3. 管理費に何が含まれるか\n引っ越したら住所変更の届け出も忘れずに。',
      zh: '1. 登记簿上的房主与合同是否一致\n2. 收款账户是否为房主本人\n3. 管理费包含哪些项目\n搬家后别忘了申报新住址。',
    },
  },
  ansanRoom: {
    title: {
      ko: '안산역 근처 방 구합니다',
      en: 'Looking for a room near Ansan Station',
      vi: 'Cần tìm phòng gần ga Ansan',
      ja: '安山駅の近くで部屋を探しています',
      zh: '求租安山站附近的房间',
    },
    body: {
      ko: '예산은 월 35만 원 정도이고 1년 이상 살 예정입니다. 담배는 피우지 않아요. 아는 곳이 있으면 댓글 부탁드려요.',
      en: 'My budget is about ₩350,000 a month and I plan to stay at least a year. I do not smoke. Please comment if you know a place.',
      vi: 'Ngân sách của mình khoảng ₩350.000 mỗi tháng, dự định ở ít nhất một năm. Mình không hút thuốc. Ai biết chỗ nào thì bình luận giúp mình nhé.',
      ja: '予算は月35万ウォンくらいで、1年以上住む予定です。たばこは吸いません。心当たりがあればコメントをお願いします。',
      zh: '预算每月35万韩元左右，打算住一年以上，不抽烟。有合适的房源请留言。',
    },
  },
  busanShareHouse: {
    title: {
      ko: '광안리 셰어하우스 1인실 나왔어요',
      en: 'Single room in a Gwangalli share house',
      vi: 'Còn một phòng đơn trong nhà chung ở Gwangalli',
      ja: '広安里のシェアハウスに個室の空きが出ました',
      zh: '广安里合租房空出一个单人间',
    },
    body: {
      ko: '네 나라에서 온 다섯 명이 살고 있어요. 바다까지 10분이고 공과금 포함 월 39만 원입니다. 일요일에는 같이 저녁을 만들어요.',
      en: 'Five of us from four countries live here, ten minutes from the beach. ₩390,000 a month with bills included. We cook together on Sundays.',
      vi: 'Nhà có năm người đến từ bốn nước, cách biển 10 phút. ₩390.000 mỗi tháng, đã gồm điện nước. Chủ nhật cả nhà nấu ăn chung.',
      ja: '4か国から来た5人で住んでいます。海まで10分、光熱費込みで月39万ウォン。日曜日はみんなで夕食を作ります。',
      zh: '这里住着来自四个国家的五个人，离海边10分钟。每月39万韩元，含水电。周日大家一起做晚饭。',
    },
  },
  semiBasement: {
    title: {
      ko: '반지하 살아 보신 분 계세요?',
      en: 'Has anyone lived in a semi-basement?',
      vi: 'Có ai từng ở phòng bán hầm chưa?',
      ja: '半地下に住んだことのある方はいますか',
      zh: '有人住过半地下室吗？',
    },
    body: {
      ko: '신림에서 넓고 저렴한 방을 봤는데 여름 습기가 걱정돼요. 방을 볼 때 무엇을 확인해야 할까요?',
      en: 'I saw a large, cheap room in Sillim, but I worry about damp in summer. What should I look for at the viewing?',
      vi: 'Mình xem được một phòng rộng và rẻ ở Sillim nhưng lo mùa hè bị ẩm. Khi xem phòng nên để ý những gì?',
      ja: '新林で広くて安い部屋を見つけましたが、夏の湿気が心配です。内見では何を確認すればいいでしょうか。',
      zh: '我在新林看到一间又大又便宜的房，但担心夏天潮湿。看房时应该注意什么？',
    },
  },
  anamBoarding: {
    title: {
      ko: '아침저녁 주는 안암동 하숙집',
      en: 'Boarding house in Anam with two meals a day',
      vi: 'Nhà trọ ở Anam bao hai bữa mỗi ngày',
      ja: '朝夕2食付き、安岩洞の下宿',
      zh: '安岩洞包早晚餐的寄宿房',
    },
    body: {
      ko: '제가 사는 하숙집에 방이 하나 비었어요. 식사 포함 월 50만 원입니다. 주인아주머니가 돼지고기 없는 반찬도 따로 챙겨 주세요.',
      en: 'A room has come free where I board. It is ₩500,000 a month with meals. The landlady even makes separate dishes without pork.',
      vi: 'Nhà trọ mình đang ở vừa trống một phòng. ₩500.000 mỗi tháng, bao ăn. Cô chủ còn nấu riêng món không có thịt heo.',
      ja: '私の下宿に1部屋空きが出ました。食事付きで月50万ウォンです。大家さんは豚肉なしのおかずも別に用意してくれます。',
      zh: '我住的寄宿房空出一间，每月50万韩元，包餐。房东阿姨还会单独准备不含猪肉的菜。',
    },
  },
  suspiciousOffer: {
    title: {
      ko: '강남 고급 오피스텔 월 20만 원, 오늘만',
      en: 'Luxury Gangnam flat for ₩200,000, today only',
      vi: 'Căn hộ cao cấp Gangnam ₩200.000, chỉ hôm nay',
      ja: '江南の高級マンションが月20万ウォン、本日限り',
      zh: '江南豪华公寓月租20万韩元，仅限今天',
    },
    body: {
      ko: '제가 해외에 있어서 방은 보여 드릴 수 없습니다. 보증금을 먼저 보내시면 열쇠를 우편으로 보내 드립니다.',
      en: 'I am abroad, so there are no viewings. Send the deposit first and I will post you the key.',
      vi: 'Tôi đang ở nước ngoài nên không cho xem phòng được. Chuyển tiền cọc trước, tôi sẽ gửi chìa khóa qua bưu điện.',
      ja: '海外にいるため内見はできません。先に保証金を送っていただければ、鍵を郵送します。',
      zh: '我人在国外，无法看房。先转押金，我会把钥匙寄给你。',
    },
  },
};
